<?php
echo "Gone to lunch";
echo "Back at two";
