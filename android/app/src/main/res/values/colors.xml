<resources>
    <color name="page">#F2F4F8</color>
    <color name="accent">#04724D</color>
    <color name="ic_launcher_background">#0A0D14</color>
</resources>
