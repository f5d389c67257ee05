<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/primary</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_logo</item>
    </style>
</resources>
