<!-- From Android 12, allowBackup="false" no longer stops a copy to a new phone. Two phones must not
     share one session and one queue. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
