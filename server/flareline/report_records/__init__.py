"""The tables of reports and their attachments, and who may read them. Reports, files and notifications share them."""
