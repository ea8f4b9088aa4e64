<!-- Android 12 draws the splash icon at 288 dp. The mark is 160 dp wide within it, as in LaunchPage. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="1.3333"
        android:scaleY="1.3333"
        android:translateX="64"
        android:translateY="104">
        <path
            android:fillColor="@color/app_primary"
            android:pathData="@string/mark_path" />
    </group>
</vector>
