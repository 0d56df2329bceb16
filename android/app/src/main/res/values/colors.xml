<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_accent_text">#256B2C</color>
    <color name="launcher_background">#62C268</color>
</resources>
