<resources>
    <string name="app_name">GridTrace</string>
</resources>
