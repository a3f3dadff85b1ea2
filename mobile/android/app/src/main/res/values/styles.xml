<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- The text cursor and selection handles, which would otherwise be teal. -->
        <item name="colorAccent">@color/ink</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
