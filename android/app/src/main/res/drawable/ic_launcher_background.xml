<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="315" android:startColor="#4338CA" android:endColor="#7C3AED"/>
</shape>
