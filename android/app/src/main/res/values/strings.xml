<resources>
    <string name="app_name">Free Food Finder</string>
</resources>
