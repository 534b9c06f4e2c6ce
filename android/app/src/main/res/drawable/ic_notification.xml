<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="30"
    android:viewportHeight="30">
    <group android:translateX="-7" android:translateY="-7">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M10.5,11h23a1.5,1.5 0 0 1 1.5,1.5v4a1.5,1.5 0 0 1 -1.5,1.5h-23a1.5,1.5 0 0 1 -1.5,-1.5v-4a1.5,1.5 0 0 1 1.5,-1.5zM18.5,20h7v8.5L22,34l-3.5,-5.5z" />
    </group>
</vector>
