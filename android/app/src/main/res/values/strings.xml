<resources>
    <string name="app_name" translatable="false">Turnus</string>
</resources>
