<resources>
    <string name="app_name">Grid Trace</string>
</resources>
