<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <!-- Shows until the stored theme has loaded. -->
        <item name="android:windowBackground">@color/launch_background</item>
        <!-- The app draws its own text fields. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- A forced dark mode would darken the white screen light. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/launch_background</item>
        <item name="android:statusBarColor">@color/launch_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_background</item>
    </style>
</resources>
