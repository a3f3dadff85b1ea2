<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#ffffff" android:pathData="M46.5,31.5 h5 v5 a1,1 0 0 0 1,1 h3 a1,1 0 0 0 1,-1 v-5 h5 a3,3 0 0 1 3,3 v13 a3,3 0 0 1 -3,3 h-15 a3,3 0 0 1 -3,-3 v-13 a3,3 0 0 1 3,-3 z M35,52.5 h5 v5 a1,1 0 0 0 1,1 h3 a1,1 0 0 0 1,-1 v-5 h5 a3,3 0 0 1 3,3 v13 a3,3 0 0 1 -3,3 h-15 a3,3 0 0 1 -3,-3 v-13 a3,3 0 0 1 3,-3 z M58,52.5 h5 v5 a1,1 0 0 0 1,1 h3 a1,1 0 0 0 1,-1 v-5 h5 a3,3 0 0 1 3,3 v13 a3,3 0 0 1 -3,3 h-15 a3,3 0 0 1 -3,-3 v-13 a3,3 0 0 1 3,-3 z" />
</vector>
