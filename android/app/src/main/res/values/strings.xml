<resources>
    <string name="app_name">Doorlight</string>
</resources>
