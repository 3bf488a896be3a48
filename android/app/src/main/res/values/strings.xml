<resources>
    <string name="app_name">Candela</string>
</resources>
