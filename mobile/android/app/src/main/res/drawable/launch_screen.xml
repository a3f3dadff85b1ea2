<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item
        android:width="192dp"
        android:height="192dp"
        android:drawable="@drawable/launch_mark"
        android:gravity="center" />
</layer-list>
