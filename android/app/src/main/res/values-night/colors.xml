<resources>
    <color name="page">#0A0D14</color>
    <color name="accent">#34D399</color>
</resources>
