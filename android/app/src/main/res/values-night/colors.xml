<resources>
    <color name="app_background">#000000</color>
    <color name="app_accent_text">#62C268</color>
</resources>
