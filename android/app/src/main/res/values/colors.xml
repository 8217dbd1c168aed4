<resources>
    <color name="paper">#E9EEE6</color>
    <color name="icon_background">#14233A</color>
</resources>
