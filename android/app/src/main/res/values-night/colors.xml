<resources>
    <color name="accent">#FF9A73</color>
    <color name="background">#121214</color>
</resources>
