<resources>
    <color name="surface">#FFFFFF</color>
    <color name="accent">#08795F</color>
</resources>
