<resources>
    <string name="app_name">Muster</string>
</resources>
