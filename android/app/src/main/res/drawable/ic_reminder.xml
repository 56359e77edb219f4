<!-- Made by npm run assets:brand. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <group android:scaleX="0.32" android:scaleY="0.32"
        android:translateX="-4" android:translateY="-4">
        <path android:fillColor="#FFFFFF" android:pathData="M19.5 79.5V43.5a27.5 27.5 0 0 1 55 0V65h4.6a1.5 1.5 0 0 1 1.3 2.2l-9.1 16a1.5 1.5 0 0 1 -2.6 0l-9.1 -16a1.5 1.5 0 0 1 1.3 -2.2h4.6V43.5a18.5 18.5 0 0 0 -37 0v36a4.5 4.5 0 0 1 -9 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M47 45a7 7 0 0 1 0 -11.5a7 7 0 0 1 0 11.5zM45.7 43h2.6V82.7a1.3 1.3 0 0 1 -2.6 0zM47 53a8.5 8.5 0 0 1 -8.5 -8.5a8.5 8.5 0 0 1 8.5 8.5a8.5 8.5 0 0 1 8.5 -8.5a8.5 8.5 0 0 1 -8.5 8.5zM47 63a8.5 8.5 0 0 1 -8.5 -8.5a8.5 8.5 0 0 1 8.5 8.5a8.5 8.5 0 0 1 8.5 -8.5a8.5 8.5 0 0 1 -8.5 8.5zM47 73a8.5 8.5 0 0 1 -8.5 -8.5a8.5 8.5 0 0 1 8.5 8.5a8.5 8.5 0 0 1 8.5 -8.5a8.5 8.5 0 0 1 -8.5 8.5z" />
    </group>
</vector>
