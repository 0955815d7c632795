<?php
// Create NIGHT and FEE first.

