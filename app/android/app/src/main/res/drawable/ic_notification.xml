<!-- The stroke keeps the thin outlines visible at status bar size. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.19"
        android:scaleY="0.19"
        android:translateX="0.6"
        android:translateY="6.6">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="@string/mark_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>
