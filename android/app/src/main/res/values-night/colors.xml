<resources>
    <color name="surface">#141719</color>
    <color name="accent">#52D1AE</color>
</resources>
