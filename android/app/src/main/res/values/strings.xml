<resources>
    <string name="app_name">Turnus</string>
</resources>
