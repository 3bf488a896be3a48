<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@mipmap/ic_shortcut_torch"
        android:shortcutId="torch"
        android:shortcutShortLabel="@string/shortcut_torch">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.candela.toolkit.ShortcutActivity"
            android:targetPackage="app.candela.toolkit">
            <extra android:name="shortcutId" android:value="torch" />
        </intent>
    </shortcut>
    <shortcut
        android:icon="@mipmap/ic_shortcut_sos"
        android:shortcutId="sos"
        android:shortcutShortLabel="@string/shortcut_sos">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.candela.toolkit.ShortcutActivity"
            android:targetPackage="app.candela.toolkit">
            <extra android:name="shortcutId" android:value="sos" />
        </intent>
    </shortcut>
    <shortcut
        android:icon="@mipmap/ic_shortcut_screen"
        android:shortcutId="screen"
        android:shortcutShortLabel="@string/shortcut_screen">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.candela.toolkit.ShortcutActivity"
            android:targetPackage="app.candela.toolkit">
            <extra android:name="shortcutId" android:value="screen" />
        </intent>
    </shortcut>
</shortcuts>
