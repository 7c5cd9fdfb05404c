<resources>
    <color name="accent">#A5B4FC</color>
    <color name="launch_background">#111827</color>
</resources>
