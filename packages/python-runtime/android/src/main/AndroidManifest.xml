<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application>
        <service
            android:name=".EvenPythonService"
            android:exported="false"
            android:process=":python_even" />
        <service
            android:name=".OddPythonService"
            android:exported="false"
            android:process=":python_odd" />
    </application>
</manifest>
