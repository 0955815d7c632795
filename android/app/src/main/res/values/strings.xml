<resources>
    <string name="app_name">Trunkline</string>
</resources>
