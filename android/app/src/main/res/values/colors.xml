<resources>
    <color name="teal">#0B4F63</color>
    <color name="accent">#0A5F78</color>
</resources>
