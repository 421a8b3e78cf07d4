<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="66" android:viewportHeight="66">
  <group android:translateX="9" android:translateY="3">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="@string/arch_path"/>
  </group>
</vector>
