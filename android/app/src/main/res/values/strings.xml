<resources>
    <string name="app_name">Dayrounds</string>
</resources>
