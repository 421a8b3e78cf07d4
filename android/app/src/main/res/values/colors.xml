<resources>
  <color name="splashscreen_background">#4338CA</color>
  <color name="windowBackground">#F5F3FF</color>
  <color name="colorPrimary">#4F46E5</color>
</resources>
