<resources>
    <color name="brand">#233E55</color>
    <color name="accent">#F06000</color>
</resources>
