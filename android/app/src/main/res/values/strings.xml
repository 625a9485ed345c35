<resources>
    <string name="app_name">Ham Radio Toolkit</string>
</resources>
