<resources>
    <color name="brand">#FF7F50</color>
    <color name="accent">#C23E16</color>
    <color name="background">#F6F6F6</color>
</resources>
