<resources>
    <color name="accent">#087575</color>
    <color name="background">#F3F7F7</color>
    <color name="primary">#087575</color>
</resources>
