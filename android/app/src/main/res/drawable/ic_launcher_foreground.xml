<!-- Also the monochrome icon and the splash screen's logo. The arch fits the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:scaleX="0.68" android:scaleY="0.68" android:translateX="37.68" android:translateY="31.6">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="@string/arch_path"/>
  </group>
</vector>
