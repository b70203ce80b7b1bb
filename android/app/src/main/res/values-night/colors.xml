<resources>
    <color name="accent">#5ED4D4</color>
    <color name="background">#0A1516</color>
</resources>
