<resources>
    <color name="accent">#FFB938</color>
    <color name="launch_background">#0A0C11</color>
</resources>
