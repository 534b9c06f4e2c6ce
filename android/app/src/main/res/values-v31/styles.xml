<resources>
    <!-- From Android 12 the system draws the splash screen, with the launcher icon. -->
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/brand</item>
    </style>
</resources>
