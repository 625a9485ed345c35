<resources>
    <color name="accent">#7DCDE7</color>
</resources>
