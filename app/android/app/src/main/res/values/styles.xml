<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The date dialog, the text cursor and the selection handles use these colours. -->
        <item name="colorPrimary">@color/app_primary</item>
        <item name="colorAccent">@color/app_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>

        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
    </style>
</resources>
