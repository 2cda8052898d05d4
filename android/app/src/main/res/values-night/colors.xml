<resources>
    <color name="app_background">#0B1020</color>
    <color name="app_primary">#8FA2FF</color>
</resources>
