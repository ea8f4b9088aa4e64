<!-- A launcher can mask everything outside the central circle of 66 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.48"
        android:scaleY="0.48"
        android:translateX="25.2"
        android:translateY="39.6">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="@string/mark_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="0.8" />
    </group>
</vector>
