<resources>
    <string name="app_name">FreeFoodFinder</string>
</resources>
