def is_stored(storage, key):
    try:
        storage.open_file(key).close()
    except OSError:
        return False
    return True
