<resources>
    <color name="primary">#006657</color>
    <color name="primary_dark">#10312B</color>
    <color name="background">#E8F0EE</color>
</resources>
