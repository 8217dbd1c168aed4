<resources>
    <color name="paper">#0E1519</color>
</resources>
