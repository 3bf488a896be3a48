<resources>
    <string name="app_name">Candela</string>
    <string name="shortcut_torch">Torch</string>
    <string name="shortcut_sos">SOS</string>
    <string name="shortcut_screen">Screen light</string>
</resources>
