contentVersion: 1
