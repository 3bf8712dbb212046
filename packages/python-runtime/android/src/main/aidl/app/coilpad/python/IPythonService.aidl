package app.coilpad.python;

import android.os.ParcelFileDescriptor;

interface IPythonService {
    /**
     * Starts the core on two pipes, and returns the process's id. This is the only Binder call, so
     * no request or output meets Binder's size limit.
     */
    int serve(in ParcelFileDescriptor requests, in ParcelFileDescriptor events);
}
