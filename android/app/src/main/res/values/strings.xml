<resources>
    <string name="app_name">Trimline</string>
</resources>
