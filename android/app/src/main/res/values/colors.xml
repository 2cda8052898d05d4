<resources>
    <color name="app_background">#F6F7FB</color>
    <color name="app_primary">#1F3DF5</color>
    <color name="brand_gradient_start">#0B1550</color>
    <color name="brand_gradient_end">#1F3DF5</color>
</resources>
