<resources>
    <color name="accent">#4F46E5</color>
    <color name="ic_launcher_background">#4F46E5</color>
    <color name="launch_background">#F8FAFC</color>
</resources>
